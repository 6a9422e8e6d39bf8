import type { item as english } from '../en/item';
import type { Translated } from '../translated';

export const item: Translated<typeof english> = {
  title: { pr: '拉取请求 #{{number}}', issue: '议题 #{{number}}' },
  exit: { back: '返回', return: '返回来源条目', close: '关闭条目' },
  gone: {
    title: '此条目已不存在',
    message: '它已被删除、转移，或已不在你的列表中。请选择其他条目。',
  },
  openOnWeb: '在网页中打开',
  linkFailed: '无法打开链接。',
  markAllRead: '全部标为已读',
  muted: '已静音',
  opened: '创建于 {{time}}',
  assignees: '指派给 {{names}}',
  milestone: '里程碑 {{name}}',
  stale: '正在显示已保存的副本',
  notLoaded: '正文尚未同步',
  labels: '标签',
  description: '描述',
  noDescription: '没有描述。',
  comments: '评论',
  noComments: '还没有评论。',
  commentsOff: '评论未同步。可在“设置”的“同步选项”中开启。',
  unread: '未读',
  arrivals_other: '{{count}} 条新评论',
  links: {
    title: '关联条目',
    closes: '关闭 {{ref}}',
    closedBy: '由 {{ref}} 关闭',
  },
  checks: {
    title: '检查',
    showAll: '显示全部 {{total}} 项检查',
    notLoaded: '连接到服务器后将加载检查列表。',
    denied:
      '此令牌无权读取检查，因此缺少 CI 状态。请改用带 repo 权限的经典令牌。',
  },
  reviews: '审查',
  reviewer: {
    approved: '{{author}} 已批准',
    changes_requested: '{{author}} 要求修改',
    dismissed: '{{author}} 的审查已被驳回',
  },
  verdict: {
    approved: '已批准',
    changes_requested: '要求修改',
    commented: '已审查',
    dismissed: '已驳回',
  },
};
