import type { repositories as english } from '../en/repositories';
import type { Translated } from '../translated';

export const repositories: Translated<typeof english> = {
  title: '仓库',
  count_other: '{{count}} 个仓库',
  search: '搜索仓库',
  autoAdd: '自动添加新仓库',
  autoAddHelp: '关闭后，新关注的仓库默认隐藏。',
  refresh: '刷新关注列表',
  refreshed: '关注列表已刷新',
  visibility: { all: '全部', mine: '我的和参与的', hidden: '隐藏' },
  summary: '{{kind}}：{{visibility}}',
  marks: {
    added: '手动添加',
    archived: '已归档',
    fork: '复刻',
    missing: '未找到',
    notWatched: '未关注',
  },
  notWatched: {
    found:
      '你没有关注它，但这里与你相关的条目仍能找到。选择“全部”可列出其余条目。',
    searchOff:
      '你没有关注它。“我的和参与的”需要开启同步选项“任何仓库中与我相关的条目”。',
  },
  none: '还没有仓库。你关注或添加的仓库，以及有条目与你相关的仓库，都会显示在这里。',
  noMatch: {
    title: '没有匹配的仓库',
    message: '即使没有关注，也可以按名称添加。',
  },
  bulk: {
    open: '全部设置',
    title_other: '设置 {{count}} 个仓库',
    message: '只会更改你在此选择的项目。',
    apply: '应用',
  },
  add: {
    title: '添加仓库',
    server: '服务器',
    name: '名称或地址',
    help: '输入 owner/name，或粘贴该仓库任意页面的链接。',
    badName: '请输入 owner/name，或粘贴你的某个服务器上的地址。',
    disabled: '{{server}} 已停用，请先在“服务器”中启用。',
    notFound: '{{server}} 上没有这个仓库。请检查名称，并确认令牌有权读取。',
    confirm: '添加',
    done: '已添加 {{name}}',
    known: '{{name}} 已在列表中',
  },
  remove: {
    open: '移除仓库',
    title: '移除 {{name}}？',
    message: '它的条目、已读标记、静音和推迟设置将从此设备移除。',
  },
};
