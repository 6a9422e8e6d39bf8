import type { markdown as english } from '../en/markdown';
import type { Translated } from '../translated';

export const markdown: Translated<typeof english> = {
  plain: '内容过大或嵌套过深，无法排版，已按原文显示。',
  showMore: '显示更多内容',
  details: '详情',
  emailTail: '引用的邮件',
  taskDone: '已完成',
  taskOpen: '待办',
  suggestion: '建议的更改',
  suggestedRemoval: '建议的更改：删除这些行',
  video: '视频',
  watchVideo: '点按以在 {{host}} 观看',
  image: '图片',
  loadImage: '点按以从 {{hosts}} 加载',
  loadImages_other: '从 {{hosts}} 加载 {{count}} 张图片',
  moreHosts_other: '{{hosts}} 及另外 {{count}} 个主机',
  imageFailed: '无法在此加载。点按以在网页中打开。',
  callout: {
    note: '备注',
    tip: '提示',
    important: '重要',
    warning: '警告',
    caution: '小心',
  },
};
