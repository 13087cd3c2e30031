export const home = {
  welcome: '欢迎使用合署',
  adminBadge: '管理员',
  pendingSign: '待我签批',
  unconfirmedMeetings: '待确认会议',
  todayMeals: '今日订餐',
  shortcuts: '常用功能',
  officeAdministration: '办公室管理',
  generalAffairs: '后勤管理',
  setup: {
    title: '完成设置，同事即可登录',
    done: '已完成',
    start: '去添加',
    admin: { title: '创建管理员', description: '负责通讯录和会议通知' },
    departments: { title: '添加部门', description: '通讯录按部门分组显示' },
    people: { title: '录入人员', description: '逐个添加，或从名单文件导入' },
    affairsManager: { title: '指定后勤管理员', description: '负责用车、订餐和门禁' },
  },
};
