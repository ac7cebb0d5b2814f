import type { auth as english } from '../en/auth';
import type { ChineseTranslation } from '../types';

export const auth: ChineseTranslation<typeof english> = {
  welcome: {
    headline: '一个书架，\n全家一起读',
    message: '共享藏书，记录阅读，见证彼此成长。',
  },
  signIn: {
    title: '欢迎回来',
    message: '登录后即可打开家里的书架。',
    action: '登录',
    switchAction: '还没有账号？去注册',
    sessionExpired: '登录已过期，请重新登录。未同步的更改仍会保留。',
  },
  recovery: {
    link: '忘记密码？',
    title: '重设密码',
    message: '输入你的邮箱地址，我们会发送验证码。',
    send: '发送验证码',
    haveCode: '我已有验证码',
    codeTitle: '输入验证码',
    sent: '如果 {{email}} 已注册，验证码很快就会送达。验证码 30 分钟内有效，只能使用一次。',
    enterCode: '请输入 {{email}} 的验证码。验证码 30 分钟内有效，只能使用一次。',
    codeLabel: '验证码',
    codeIncomplete: '请输入完整的 {{length}} 位验证码。',
    passwordHint: '至少 {{min}} 个字符。你的其他设备会退出登录。',
    confirm: '设置密码并登录',
    resend: '重新发送验证码',
    resent: '如果该邮箱已注册，新的验证码很快就会送达',
    done: '新密码已生效',
  },
  signUp: {
    title: '创建账号',
    message: '接下来，你可以创建或加入一个家庭。',
    action: '创建账号',
    switchAction: '已有账号？去登录',
  },
  displayName: {
    label: '你的名字',
    hint: '家人会看到这个名字。',
    required: '请输入你的名字。',
    tooLong: '最多 {{max}} 个字符。',
  },
  email: {
    label: '邮箱',
    required: '请输入邮箱地址。',
    invalid: '请输入形如 name@example.com 的地址。',
  },
  password: {
    label: '密码',
    hint: '至少 {{min}} 个字符。',
    required: '请输入密码。',
    tooShort: '密码至少需要 {{min}} 个字符。',
  },
  newPassword: {
    label: '新密码',
    required: '请输入新密码。',
  },
  serverUrl: {
    label: '服务器地址',
    hint: '全家人需要使用同一个服务器。',
    required: '请输入家庭服务器的地址。',
    invalid: '请输入形如 https://books.example.com 的地址。',
    httpsRequired: '地址必须以 https:// 开头。',
  },
  signOut: {
    action: '退出登录',
    title: '要退出登录吗？',
    message: '家里的书架会保留在服务器上，你可以随时重新登录。',
    unsyncedWarning_other:
      '有 {{count}} 项更改尚未同步。在你用这台设备重新登录之前，家人看不到这些更改。',
    confirmUnsynced: '仍然退出',
  },
};
