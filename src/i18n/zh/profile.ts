import type { profile as english } from '../en/profile';
import type { ChineseTranslation } from '../types';

export const profile: ChineseTranslation<typeof english> = {
  title: '我的',
  name: {
    edit: '修改名字',
  },
  interests: {
    title: '阅读兴趣',
    edit: '编辑兴趣',
    add: '添加兴趣',
    empty: '你喜欢读什么？家人也能看到你的兴趣。',
    label: '新的兴趣',
    placeholder: '恐龙、太空、诗词……',
    duplicate: '你已经添加过这个兴趣。',
    tooMany: '最多可以添加 {{max}} 个兴趣。',
    tooLong: '最多 {{max}} 个字符。',
  },
  libraryCaption: '书库',
  settings: {
    caption: '设置',
    system: '跟随系统',
    appearance: '外观',
    light: '浅色',
    dark: '深色',
    language: '语言',
    saveFailed: '这项设置未能保存，关闭应用后会恢复原样。',
  },
  account: {
    caption: '账号',
    server: '服务器：{{url}}',
  },
};
