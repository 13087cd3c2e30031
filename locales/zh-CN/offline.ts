export const offline = {
  queue: {
    title: '待同步操作',
    synced: '已全部同步',
    sentWhenOnline: '联网后自动提交',
    actionCount: '{{count}} 项',
    rejectedCount: '{{count}} 项未能提交',
    offlineHint: '以下操作已保存在本机，联网后按顺序自动提交',
    emptyTitle: '没有待同步的操作',
    emptyMessage: '离线时的已阅、会议答复、订餐和用车申请会保存在这里，联网后自动提交',
    rejected: '未能提交',
    uploading: '上传中 {{percent}}%',
    discardTitle: '删除这项操作？',
    discardMessage: '删除后不会再提交。已送达服务器的操作不受影响。',
  },
  signOut: {
    title: '退出登录？',
    message: '本机保存的通讯录、公文和通行码将被清除。',
    waitingTitle: '还有 {{count}} 项操作未同步',
    waitingMessage: '现在退出，这些操作将被删除，不会提交。建议联网同步后再退出。',
    discardAndSignOut: '仍要退出',
  },
  download: {
    label: '下载全部待办公文',
    progress: '正在下载 {{documentNumber}}/{{totalCount}}',
    completed: '已下载 {{count}} 件待办公文，可离线查看',
    nothingPending: '没有需要下载的待办公文',
  },
  crash: {
    title: '页面出错了',
    message: '已提交和待同步的内容不受影响',
    goHome: '返回首页',
  },
};
