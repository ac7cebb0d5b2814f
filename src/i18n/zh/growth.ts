import type { growth as english } from '../en/growth';
import type { ChineseTranslation } from '../types';

export const growth: ChineseTranslation<typeof english> = {
  title: '成长',
  switcher: { title: '查看谁的成长？', label: '正在查看{{name}}。切换成员' },
  tiles: {
    streak: '连续阅读',
    days_other: '天',
    thisWeek: '本周',
    minutes: '分钟',
    finished: '已读完',
    books_other: '本',
  },
  keepStreak: '今天读一会儿，就能保持',
  streakLength_other: '你已连续阅读 {{count}} 天',
  chart: {
    title: '每周阅读分钟数',
    now: '本周',
    increase: '比上周 +{{minutes}} 分钟',
    decrease: '比上周 −{{minutes}} 分钟',
    week_other: '{{date}}起的一周：{{count}} 分钟',
  },
  family: { title: '我们一家', period: '本周' },
  empty: {
    title: '看着阅读慢慢长大',
    message: '随便哪本书，记下几分钟，连续天数和每周图表就从这里开始。',
    action: '选一本书',
    otherTitle: '还没有记录',
    otherMessage: '{{name}}记录阅读后，就会显示在这里。',
  },
};
