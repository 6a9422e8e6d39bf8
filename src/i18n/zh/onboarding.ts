import type { onboarding as english } from '../en/onboarding';
import type { Translated } from '../translated';

export const onboarding: Translated<typeof english> = {
  title: '快速开始',
  pitch: '第一时间知道哪些拉取请求和议题正在等你处理。',
  steps: {
    server: '选择服务器',
    create: '获取个人访问令牌',
    paste: '粘贴到这里',
  },
  connect: '连接',
  privacy: '令牌只保存在此设备上，且只会发送给你的服务器。不收集任何数据。',
};
