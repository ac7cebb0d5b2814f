import type { common as english } from '../en/common';
import type { ChineseTranslation } from '../types';

export const common: ChineseTranslation<typeof english> = {
  appName: 'Hearthleaf',
  add: '添加',
  back: '返回',
  cancel: '取消',
  close: '关闭',
  delete: '删除',
  done: '完成',
  edit: '编辑',
  loading: '加载中',
  optional: '选填',
  retry: '重试',
  save: '保存',
  undo: '撤销',
  you: '我',
  today: '今天',
  yesterday: '昨天',
  showPassword: '显示密码',
  hidePassword: '隐藏密码',
  removeTag: '移除{{tag}}',
  listSeparator: '、',
  tabs: { bookshelf: '书架', growth: '成长', profile: '我的' },
  discard: {
    title: '要放弃更改吗？',
    message: '你输入的内容尚未保存。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
  duration: {
    minutes: '{{minutes}} 分钟',
    hours: '{{hours}} 小时',
    hoursAndMinutes: '{{hours}} 小时 {{minutes}} 分钟',
  },
  dateFormats: {
    long: 'LL',
    monthAndDay: 'M月D日',
    withYear: 'YYYY年M月D日',
    numeric: 'M/D',
    weekdayAndDate: 'M月D日 dddd',
  },
  crash: {
    title: '出了点问题',
    message: '你的图书和已保存的更改仍在这台设备上。',
    action: '再试一次',
  },
};
