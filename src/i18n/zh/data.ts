import type { data as english } from '../en/data';
import type { Translated } from '../translated';

export const data: Translated<typeof english> = {
  title: '你的数据',
  help: '只保存在此设备上。',
  reset: {
    label: '重置 PR Tracker',
    title: '重置 PR Tracker？',
    message:
      '所有服务器、令牌、已读标记、静音、推迟、星标、已保存的视图和设置都会从此设备上移除。GitHub 上的内容不受影响。此操作无法撤销。',
    confirm: '全部移除',
  },
  damage: {
    title: '部分已保存的选择无法读取',
    message: '其余内容保持原样。',
    close: '知道了',
    settings: '你的设置和已保存的视图已恢复为默认值。',
    setting: '请检查“{{page}}”中的设置：“{{name}}”已损坏。',
    privateServers:
      '为安全起见，已为所有服务器开启“$t(alerts.privacy.title)”。可在“设置”的“$t(settings.pages.Notifications)”中更改。',
    savedView: '已保存的视图“{{name}}”已丢失。',
    unnamedView: '有一个已保存的视图已丢失。',
    server: '有一个服务器及你在其中的选择已丢失，请重新添加。',
    repository:
      '请在“$t(settings.pages.Repositories)”中检查 {{name}} 的显示和提醒选项。',
    marks: '{{name}} 中的部分已读标记、静音、推迟或星标已丢失。',
    alerts: '{{name}} 中尚未发出的提醒已丢失。',
    lastChange: '你上次对多个条目或仓库的更改可能只保存了一部分，请重新操作。',
    unnamedRepository: '某个仓库',
  },
};
