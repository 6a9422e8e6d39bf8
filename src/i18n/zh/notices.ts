import type { notices as english } from '../en/notices';
import type { Translated } from '../translated';

export const notices: Translated<typeof english> = {
  many: '有 {{count}} 个问题需要处理',
  details: '详情',
  since: '始于{{time}}',
  paused: '同步已暂停，{{time}} 恢复',
  pausedHelp: '已达到 GitHub 的速率限制，届时会自动继续同步。',
  loginPage: '收到的是 Wi-Fi 登录页等其他响应。',
  disabled: '所有服务器都已停用',
  fix: {
    retry: '重试',
    token: '更换令牌',
    tokenSettings: '令牌设置',
    server: '编辑服务器',
    servers: '服务器',
    repositories: '管理',
    checkAgain: '重新检查',
  },
  search: {
    title: '无法搜索与你相关的条目',
    help: '未关注仓库中的条目可能会遗漏。',
  },
  teams: {
    title: '无法读取你的团队',
    help: '发给团队的审查请求和提及可能会遗漏。',
  },
  gaps: {
    empty: {
      title: '你没有关注任何仓库',
      help: '请在 GitHub 上关注一些仓库，或按名称添加。',
    },
    refused: {
      title: '此令牌无权读取你的关注列表',
      help: '请授予它 Watching 的读取权限，或按名称添加仓库。',
    },
    missingScope: {
      title: '私有仓库未包含在内',
      help: '令牌缺少 repo 权限，请创建一个带有该权限的令牌。',
    },
    sso: {
      title: '单点登录隐藏了某个组织',
      help: '请在 GitHub 的 Configure SSO 中为该组织授权此令牌。',
    },
  },
  missing: {
    title_other: '移除 {{count}} 个找不到的仓库？',
    help: '仓库已被删除，或你的令牌不再有权访问。选择保留后，其条目会按原样留在列表中。',
    keep: '保留',
  },
};
