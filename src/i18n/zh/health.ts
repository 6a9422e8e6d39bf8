import type { health as english } from '../en/health';
import type { Translated } from '../translated';

export const health: Translated<typeof english> = {
  title: '同步状况',
  syncNow: '立即同步',
  background: {
    title: '后台刷新',
    bestCase:
      '最快每 15 分钟一次。具体时间由系统决定；电量低或很少打开应用时，间隔会更长。',
    wifiOnly: '你已设为仅在 Wi-Fi 下运行。',
    off: '已在同步选项中关闭',
    offHelp: '只有打开应用时才会收到提醒。',
    change: '更改',
  },
  status: {
    allowed: { title: '系统已允许', help: 'PR Tracker 不在前台时也可以同步。' },
    limited: {
      title: '电池优化可能造成延迟',
      help: '如需及时提醒，请将 PR Tracker 设为“不优化”或“无限制”。',
    },
    denied: {
      title: '系统未允许',
      help: '请为 PR Tracker 开启“后台 App 刷新”，并关闭低电量模式。',
    },
    restricted: {
      title: '此设备已限制',
      help: '设备策略或家长控制禁止后台活动。',
    },
    tabOnly: {
      title: '仅在此标签页打开时',
      help: '关闭标签页后，浏览器即停止同步。',
    },
  },
  quota: {
    title: '剩余配额',
    help: '配额低于 100 时，使用该配额的请求会等到重置后再发出。',
    graphql: 'GraphQL 点数',
    rest: 'REST 请求',
    left: '{{name}}：剩余 {{amount}}，{{time}} 重置',
    renewed: '{{name}}：上次请求后已重置',
    paused: '已暂停，{{time}} 恢复',
    restPaused: '关注列表和团队要等到 {{time}} 才会更新，条目照常同步。',
    unlimited: '此服务器不设限额',
    unknown: '首次同步后显示',
    disabled: '已停用',
  },
  runs: {
    title: '最近的同步',
    help: '最近 20 次，最新的在前。',
    endingEarly: '后台同步总是来不及完成',
    endingEarlyHelp:
      '与你相关的内容会最先读取，每次同步都接着上一次继续，因此其他提醒可能延迟。请隐藏不需要的仓库，或保持应用打开以完成同步。',
    none: '还没有完成的同步',
    unreadable: '无法读取最近的同步',
    seconds: '{{amount}} 秒',
    requests_other: '{{count}} 个请求',
    changes_other: '{{count}} 项变化',
    done: '完成',
  },
  triggers: {
    launch: '打开应用',
    interval: '定时',
    focus: '返回应用',
    reconnect: '恢复联网',
    pull: '手动',
    background: '后台',
    change: '设置更改',
  },
};
