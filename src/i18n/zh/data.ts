import type { data as english } from '../en/data';
import type { Translated } from '../translated';

export const data: Translated<typeof english> = {
  title: '你的数据',
  help: '只保存在此设备上。',
  close: '知道了',
  export: {
    label: '导出配置',
    help: '生成一个文件，供新设备使用。其中不含令牌。',
    failed: '无法分享文件。请清理存储空间后重试。',
  },
  import: {
    label: '导入配置',
    title: '导入这些配置？',
    message:
      '服务器、仓库、已保存的视图、静音和星标会加入现有内容，并采用文件中的设置。新加入的服务器需要输入令牌。',
    repositories_other: '{{count}} 个仓库',
    confirm: '导入',
    done: '配置已导入',
    refused: '未导入任何内容',
    faults: {
      notChoices:
        '这不是 PR Tracker 的配置文件。请选择由“$t(data.export.label)”生成的文件。',
      cutOff: '文件不完整，或已不是有效的 JSON。请重新导出。',
      newer: '此文件由更新版本的 PR Tracker 生成。请先更新应用再导入。',
      badValue: '文件中有缺失或无效的值：{{where}}。请更正，或重新导出。',
      unreadable: '无法打开文件。请先将它保存到此设备，然后重试。',
    },
  },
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
    settings: '你的设置和已保存的视图已恢复为默认值。',
    setting: '设置“{{name}}”已损坏，请检查。',
    dismissedNotes: '已关闭的提示',
    prList: '拉取请求的筛选和排序',
    issueList: '议题的筛选和排序',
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
