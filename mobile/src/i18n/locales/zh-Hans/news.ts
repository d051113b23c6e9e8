import type { Translation } from '../../Translation';
import type { news as english } from '../en/news';

export const news: Translation<typeof english> = {
  title: '资讯',
  stockTitle: '{{ticker}} 资讯',
  sourceFilter: '来源',
  sources: {
    all: '全部',
    news: '报道',
    reddit: 'Reddit',
  },
  caution: '小盘股的报道和帖子可能是付费推广。',
  age: {
    now: '刚刚',
    minutes: '{{minutes}} 分钟前',
    hours: '{{hours}} 小时前',
  },
  openStock: '查看 {{ticker}}',
  seeAll: '查看全部资讯',
  showAllSources: '显示全部来源',
  failure: '无法加载资讯。',
  noStockNews: '这只股票近期没有资讯。',
  empty: {
    title: '近期暂无内容',
    hint: '下拉即可刷新。',
  },
  redditUnavailable: {
    title: '暂无法提供 Reddit 帖子',
    hint: 'PennyLoupe 目前无法访问 Reddit，报道不受影响。',
  },
  browser: {
    previousPage: '上一页',
    openInSystemBrowser: '在浏览器中打开',
    noSystemBrowser: '没有可打开此链接的浏览器。',
    failureTitle: '无法打开此页面',
    failureHint: '请重试，或在浏览器中打开。',
    offlineHint: '当前处于离线状态，请联网后重试。',
    invalidLinkHint: '该链接不是网址，请返回并选择其他内容。',
  },
};
