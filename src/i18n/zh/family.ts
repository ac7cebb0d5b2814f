import type { family as english } from '../en/family';
import type { ChineseTranslation } from '../types';

export const family: ChineseTranslation<typeof english> = {
  setup: {
    title: '你的家庭',
    message: '一家人共用一个私密书架。',
    modeLabel: '创建或加入',
    removed: '你已不在原来的家庭中。可以向管理员索取新的邀请码，或创建自己的家庭。',
    signedInAs: '当前账号：{{email}}',
  },
  create: {
    mode: '创建新家庭',
    nameLabel: '家庭名称',
    namePlaceholder: '例如：李家',
    nameHint: '你将成为管理员，并获得邀请家人的邀请码。',
    nameRequired: '请输入家庭名称。',
    nameTooLong: '最多 {{max}} 个字符。',
    action: '创建家庭',
  },
  join: {
    mode: '我有邀请码',
    codeLabel: '邀请码',
    codeHint: '家庭管理员可以在“我的”页面找到邀请码。',
    codeIncomplete: '请输入完整的 6 位邀请码。',
    action: '加入家庭',
  },
  invite: {
    title: '邀请家人',
    codeLabel: '邀请码 {{code}}',
    copy: '复制邀请码',
    copied: '邀请码已复制',
    expires: '{{date}}前有效',
    expired: '邀请码已过期',
    renew: '更换邀请码',
    renewTitle: '要更换邀请码吗？',
    renewMessage: '当前邀请码将失效，新邀请码 14 天内有效。现有成员不受影响。',
    renewed: '邀请码已更换',
  },
  members: {
    caption: '家庭成员',
    owner: '管理员',
    guardian: '监护人',
    child: '孩子',
    self: '{{name}}（我）',
    joined: '{{date}}加入',
    noInterests: '还没有添加阅读兴趣。',
  },
  guardian: {
    appoint: {
      action: '设为监护人',
      title: '要将{{name}}设为监护人吗？',
      message: '对方将可以添加、移除和切换儿童档案，为孩子记录阅读并配对设备。',
      done: '{{name}}已成为监护人',
    },
    dismiss: {
      action: '取消监护人身份',
      title: '要取消{{name}}的监护人身份吗？',
      message: '对方仍是家庭成员，但不能再管理或使用儿童档案。',
      done: '{{name}}已不再是监护人',
    },
  },
  remove: {
    action: '移出家庭',
    title: '要移除“{{name}}”吗？',
    message:
      '对方将无法访问书架，其阅读记录在重新加入前会被隐藏，添加的图书会保留。邀请码将同时更换。',
    confirm: '移除',
    done: '已移除{{name}}',
  },
  transfer: {
    action: '转让管理员',
    title: '要让{{name}}成为管理员吗？',
    message:
      '对方将可以邀请和移除成员，并管理所有图书。你会成为普通成员，且只有对方可以再转让回来。',
    confirm: '确认转让',
    done: '{{name}}已成为管理员',
  },
  leave: {
    action: '退出家庭',
    title: '要退出“{{family}}”吗？',
    message: '你将无法访问书架，你的阅读记录在凭邀请码重新加入前会被隐藏，你添加的图书会保留。',
    confirm: '退出',
    blockedTitle: '请先转让管理员',
    blockedMessage: '家庭需要一位管理员。选好接任的成员后，你就可以退出了。',
    unsyncedWarning_other: '有 {{count}} 项更改尚未同步，退出后家人将看不到。',
  },
  delete: {
    action: '删除家庭',
    title: '要删除“{{family}}”吗？',
    message: '所有图书和阅读记录都将被永久删除，你的账号会保留。',
    childrenWarning: '这些儿童档案也会被删除：{{names}}。',
    confirm: '永久删除',
  },
};
