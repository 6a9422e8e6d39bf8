import type { shell as english } from '../en/shell';
import type { Translated } from '../translated';

export const shell: Translated<typeof english> = {
  newerFormat: {
    title: '请更新 PR Tracker',
    message:
      '此设备上的数据由更新的版本保存，未作任何改动。请安装最新版本后再打开。',
  },
  unreadable: {
    title: '无法读取已保存的数据',
    message: '你的选择都还在。请解锁设备或清理存储空间后重试。',
  },
  openElsewhere: {
    title: 'PR Tracker 已在别处打开',
    message: '请在另一个标签页或窗口中使用，或将其关闭后重试。',
  },
  noItem: {
    title: '尚未打开条目',
    message: '选择一个拉取请求或议题，即可在此阅读。',
  },
  summary: {
    nothing: '没有需要你处理的条目',
    waiting: '{{amount}} 项正在等待他人',
    only: '{{item}}，{{time}}',
    oldest: '最早：{{item}}，{{time}}',
  },
  hideList: '隐藏列表',
  showList: '显示列表',
  divider: '列表宽度',
  previous: '上一条',
  next: '下一条',
  nextUnread: '下一条未读',
};
