import type { Translation } from '../../Translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  sections: {
    trading: '交易',
    display: '顯示',
    about: '說明與資訊',
  },
  labels: {
    language: '語言',
    theme: '主題',
    risingColor: '漲跌顏色',
    style: '交易風格',
    experience: '交易經驗',
  },
  themes: {
    system: '自動',
    light: '淺色',
    dark: '深色',
  },
  risingColors: {
    green: {
      label: '綠漲紅跌',
      description: '歐美與香港市場的慣例。',
    },
    red: {
      label: '紅漲綠跌',
      description: '台股的慣例。',
    },
  },
  styles: {
    day: {
      label: '當沖',
      description: '當天進出。鎖定 ${{price}} 以下的股票，優先顯示爆量與跳空條件。',
    },
    swing: {
      label: '波段操作',
      description: '持有數天到數週。鎖定 ${{price}} 以下的股票，優先顯示動能與突破條件。',
    },
    long: {
      label: '長期投資',
      description: '持有數月或數年。鎖定 ${{price}} 以下的股票，優先顯示流動性佳的小型股。',
    },
  },
  experiences: {
    new: {
      label: '新手',
      description: '每個排行榜與指標都附上說明。',
    },
    some: {
      label: '略有經驗',
      description: '點一下即可查看說明。',
    },
    experienced: {
      label: '經驗豐富',
      description: '數據優先，需要時再看說明。',
    },
  },
  priceCap: '股價上限',
  priceCapHint: '排行榜與內建選股條件只顯示不高於此價格的股票。',
  riskNotice: {
    title: '風險聲明',
    introduction:
      'PennyLoupe 僅供教育用途。排行榜、訊號與 AI 分析皆非投資建議，請自行判斷並承擔盈虧。',
    loss: {
      title: '你可能賠掉全部本金',
      body: '低價股可能一天就腰斬，不少公司會增資、反分割甚至下市。',
    },
    liquidity: {
      title: '想賣時可能賣不掉',
      body: '低價股與 OTC 股票常常缺乏買盤，也可能無預警暫停交易。',
    },
    manipulation: {
      title: '熱度可能是人為炒作',
      body: '有心人士會在網路上吹捧小型股，拉高後倒貨給跟進的人。',
    },
    data: {
      title: '資料可能延遲或有誤',
      body: '報價有延遲，AI 也會出錯，過去績效不代表未來。下單前請以券商報價為準。',
    },
  },
  clearData: {
    label: '清除所有資料',
    title: '要清除所有資料嗎？',
    message:
      '將從這支手機刪除你的自選股、策略、警示、畫線、分析紀錄與設定，且無法復原。已購買的方案之後可以回復。',
    failure: '部分資料未能清除，請再試一次。',
  },
  disclaimer: '僅供教育用途，非投資建議。',
};
