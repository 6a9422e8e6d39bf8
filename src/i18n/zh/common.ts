import type { common as english } from '../en/common';
import type { Translated } from '../translated';

export const common: Translated<typeof english> = {
  appName: 'PR Tracker',
  back: '返回',
  cancel: '取消',
  clear: '清除',
  closeMessage: '关闭消息',
  delete: '删除',
  dismiss: '关闭',
  done: '完成',
  loading: '正在加载…',
  moveUp: '上移“{{name}}”',
  moveDown: '下移“{{name}}”',
  off: '关',
  remove: '移除',
  retry: '重试',
  save: '保存',
  undo: '撤销',
  crash: {
    title: '此页面出现问题',
    message: '你的服务器、设置和已读标记均未受影响。',
  },
};
