import type { servers as english } from '../en/servers';
import type { Translated } from '../translated';

export const servers: Translated<typeof english> = {
  title: '服务器',
  add: '添加服务器',
  edit: '编辑服务器',
  about: '{{server}}：{{text}}',
  form: {
    type: '服务器类型',
    github: 'GitHub',
    enterprise: 'Enterprise',
    host: 'API 主机',
    hostHelp: '网页地址或 API 地址均可。',
    token: '令牌',
    keepToken: '留空则继续使用已保存的令牌。',
    scope: '请使用带有“repo”权限的经典令牌。',
    createToken: '创建令牌',
    label: '名称',
    labelHelp: '可选，用于区分多个服务器。',
    enabled: '启用',
    enabledHelp: '停用的服务器不会同步，也不计入未读数。',
  },
  hostFault: {
    empty: '请输入服务器地址。',
    insecure: '请使用 https 地址。使用 http 时，令牌可能被他人读取。',
    credentials: '请去掉 @ 之前的用户名和密码。',
    invalid: '地址无效，应类似于 github.example.com。',
  },
  tokenFault: {
    empty: '请粘贴令牌。',
    invalid: '这不是令牌：其中含有空格或特殊字符。',
  },
  failure: {
    rejected: '令牌被拒绝',
    rejectedHelp: '令牌可能输入有误、已过期、已撤销，或属于其他服务器。',
    unreachable: '无法连接服务器',
    unreachableHelp: '请检查地址和网络。公司服务器可能需要 VPN 或证书。',
    notGitHubHelp:
      '收到的是 Wi-Fi 登录页等其他响应。请先登录该网络，或检查地址、VPN 和服务器的证书。',
    serverErrorHelp: '服务器可能正忙或正在重启。未保存任何内容。',
  },
  status: {
    disabled: '已停用',
    lastSynced: '上次同步：{{time}}',
    neverSynced: '尚未同步',
    pausedUntil: '受速率限制，暂停至 {{time}}',
    restPausedUntil:
      '受速率限制，关注列表和团队暂停更新至 {{time}}。条目照常同步。',
    needsToken: '请在下方粘贴新令牌。你的所有选择都会保留。',
  },
  teams: {
    title: '团队',
    help: '发给已开启团队的审查请求和提及视同发给你。开关立即生效。',
  },
  test: '测试',
  testPassed: '已登录为 {{login}}',
  newHost: {
    title: '将令牌发送到另一台主机？',
    message:
      '已保存的令牌属于 {{from}}。请仅在信任 {{to}} 时继续。保存后将重新同步全部内容，名称一致的仓库和条目会沿用你的选择。',
    confirm: '发送令牌',
  },
  otherAccount: {
    title: '切换到另一个账号？',
    message:
      '此令牌属于 {{to}}，而不是 {{from}}。新账号将从头开始：{{from}} 的条目、仓库选择、已读标记、静音、推迟和星标将从此设备移除。',
    confirm: '切换账号',
  },
  remove: {
    title: '删除 {{server}}？',
    message:
      '它的令牌、仓库、条目、提醒和已读标记将从此设备移除。服务器上的内容不受影响。',
  },
  discard: {
    title: '放弃更改？',
    message: '你在此处的更改尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
};
