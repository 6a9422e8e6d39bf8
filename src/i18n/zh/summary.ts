import type { summary as english } from '../en/summary';
import type { Translated } from '../translated';

export const summary: Translated<typeof english> = {
  locale: 'zh-Hans',
  synced: '同步于',
  ago: '前',
  turns: '轮到我',
  unread: '未读',
  pulls: '开放的 PR',
  issues: '开放的议题',
  unreadCount_other: '{{count}} 条未读',
  more_other: '手机上还有 {{count}} 项',
  nothingNew: '暂无新动态',
  untitled: { pr: '拉取请求', issue: '议题' },
  native: {
    widget_description: '等你处理的条目、未读评论、开放的条目和最新动态。',
    widget_empty: '打开应用，即可在这里查看拉取请求和议题。',
    watch_empty: '在手机上打开 PR Tracker，即可查看新动态。',
    complication_name: '未读评论',
    local_network: '用于连接你所在网络中的 GitHub Enterprise 服务器。',
  },
};
