import type { Translation } from '../../Translation';
import type { analysis as english } from '../en/analysis';

export const analysis: Translation<typeof english> = {
  analyse: '開始分析',
  offline: '恢復連線後才能分析圖表。',
  quota: {
    remaining_other: '今日剩餘 {{count}} 次免費分析',
    unlimited: '不限次數',
    seePlans: '查看方案',
    inProgress: '剩餘的免費分析正在進行中，請等待完成。',
    notCounted: '只有完成的分析才會計入免費次數。',
  },
  picker: {
    pick: '選擇截圖',
    change: '更換截圖',
    hint: '任何價格圖表皆可，請保留價格座標軸。',
    unreadable: '無法使用這張圖片。請另選一張，或釋出儲存空間。',
    deniedTitle: '未開啟照片權限',
    deniedHint: '請允許取用以選擇圖表截圖。PennyLoupe 只會讀取你選擇的圖片。',
    openSettings: '開啟設定',
  },
  ticker: {
    label: '股票代號（選填）',
    placeholder: '例如 SNDL',
    hint: '填寫代號後，會用行情資料核對價位。',
  },
  features: {
    title: '分析內容',
    sections: {
      title: '趨勢、型態與 8 項解讀',
      hint: '用淺白的文字說明成交量、波動和動能等。',
    },
    levels: {
      title: '經過核對的支撐位與壓力位',
      hint: '圖表範圍以外的價位不會顯示。',
    },
  },
  consent: {
    title: '要傳送這張圖片進行分析嗎？',
    message:
      '圖片和股票代號將傳送至 PennyLoupe 的伺服器及其 AI 模型供應商。PennyLoupe 不會儲存這些內容，供應商可能依其政策保留。請先裁掉帳戶資訊。',
    confirm: '傳送',
  },
  progress: {
    title: '正在解讀圖表…',
    hint: '可能需要一分鐘。返回後，可在歷史紀錄中查看結果。',
  },
  failures: {
    notAChart: {
      title: '這看起來不是價格圖表',
      hint: '請選擇包含K線或價格走勢線的截圖。',
    },
    timeout: {
      title: '分析逾時',
      hint: 'AI 模型未能及時回應，請重試。',
    },
    refused: {
      title: 'AI 模型拒絕分析這張圖片',
      hint: '請將截圖裁切至只剩圖表後重新選擇。',
    },
    invalidImage: {
      title: '無法讀取圖片',
      hint: '請重新截圖後再選擇。',
    },
    capacity: {
      title: '今日服務容量已用完',
      hint: '所有使用者的每日分析總量已達上限，將於 UTC 零點重設。',
    },
    busy: {
      title: '目前分析請求過多',
      hint: '請稍候再試。',
    },
    network: {
      title: '網路連線中斷',
      hint: '請檢查網路後重試。',
    },
    cancelled: {
      title: '分析已取消',
      hint: '你可以重新分析或將其刪除。',
    },
    interrupted: {
      title: '分析已中斷',
      hint: 'App 在收到結果前已關閉。',
    },
    server: {
      title: '分析失敗',
      hint: '服務發生問題，請稍後重試。',
    },
  },
  trends: {
    uptrend: '上升趨勢',
    downtrend: '下降趨勢',
    sideways: '橫盤整理',
  },
  result: {
    title: '圖表分析',
    tickerTitle: '{{ticker}} 分析',
    time: '{{day}} {{time}}',
    trend: '趨勢',
    confidence: '信心度',
    confidenceHint: '信心度表示圖表的可辨識程度，而不是漲跌的機率。',
    noPatterns: '無明顯型態',
    sampleTitle: '範例分析',
    sampleHint: '你的圖片未經 AI 模型解讀。',
    disclaimer: '此為 AI 對圖表的描述，可能有誤，不構成投資建議。',
  },
  levels: {
    support: '支撐位',
    resistance: '壓力位',
    confirmed: '與行情相符',
    unconfirmed: '讀自圖片',
    confirmedHint: '打勾的價位接近過去一年的波段高點或低點。',
    none: '圖中沒有明顯的支撐位或壓力位。',
    dropped_other: '已排除 {{count}} 個超出價格座標軸的價位。',
    unavailable: '無法提供價位',
    axisUnreadable: '無法讀取價格座標軸，任何數字都只會是猜測。',
    lastPriceUnreadable: '無法讀取最新價，因此無法區分支撐位與壓力位。',
  },
  market: {
    title: '來自行情資料',
    dailyCandle: '日K線，{{date}}',
    openStock: '查看 {{ticker}}',
    unconfirmed: '未經行情資料確認',
    unknownTicker: '找不到代號為 {{ticker}} 的股票。',
    lastPriceUnreadable: '圖片中沒有可與 {{ticker}} 比對的最新價。',
    priceMismatch:
      '圖片中的最新價 {{imagePrice}} 與 {{ticker}} 的報價 {{quotePrice}} 不符，可能是舊圖表或其他股票。',
  },
  candlestickPatterns: {
    bearishEngulfing: '空頭吞噬',
    bearishMarubozu: '光頭光腳黑K',
    bullishEngulfing: '多頭吞噬',
    bullishMarubozu: '光頭光腳紅K',
    darkCloudCover: '烏雲罩頂',
    doji: '十字線',
    eveningStar: '夜星',
    hammer: '鎚子線',
    hangingMan: '吊人線',
    invertedHammer: '倒鎚線',
    morningStar: '晨星',
    piercingLine: '貫穿線',
    shootingStar: '流星線',
    threeBlackCrows: '三隻烏鴉',
    threeWhiteSoldiers: '紅三兵',
  },
  image: {
    title: '圖表圖片',
    enlarge: '放大圖表圖片',
    zoomIn: '放大',
    zoomOut: '縮小',
  },
  history: {
    title: '歷史紀錄',
    recent: '最近分析',
    today: '今天',
    confidence: '信心度 {{confidence}}%',
    emptyTitle: '尚無分析紀錄',
    emptyHint: '每次分析都會儲存在這裡，且僅存於本機。',
    emptyAction: '分析圖表',
  },
  deletion: {
    title: '要刪除這筆分析嗎？',
    message: '分析結果及其圖片副本將從本機刪除。',
    named: '刪除 {{time}} 的{{title}}',
  },
};
