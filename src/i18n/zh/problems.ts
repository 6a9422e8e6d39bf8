import type { problems as english } from '../en/problems';
import type { Translated } from '../translated';

export const problems: Translated<typeof english> = {
  unreachable: '无法连接服务器',
  timeout: '无法连接服务器',
  notGitHub: '无法连接服务器',
  tokenRejected: '令牌无效或已过期',
  tokenMissing: '此设备上已没有该令牌，请重新输入。',
  keychain: '钥匙串已锁定或不可用，请解锁设备后重试。',
  rateLimited: '因服务器的速率限制而暂停',
  refused: '令牌无权读取此内容',
  sso: '单点登录：请为此组织授权该令牌',
  notFound: '未找到，或此令牌无权查看',
  moved: '服务器跳转到了其他地址，请检查主机。',
  serverError: '服务器出错，下次同步时将重试。',
  badReply: '无法读取服务器的响应',
  tooLarge: '服务器的响应过大',
  itemTooLarge: '有条目的评论或文字过多，无法同步，请在网站上阅读。',
  tooManyItems: '未关闭的条目过多，请隐藏此仓库或其他大型仓库。',
  itemsUnreadable: '部分条目无法读取，下次同步时将重试。',
  storage: '无法保存。请释放一些存储空间后重试。',
  duplicateAccount: '此账号已添加',
  badRepositoryName: '请输入“所有者/名称”或此服务器上的地址',
  badValue: '不允许使用该值',
  stopped: '已提前停止，下次同步将从此处继续。',
  unexpected: '出了点问题',
};
