import type { Translation } from '../../Translation';
import type { analysis as english } from '../en/analysis';

export const analysis: Translation<typeof english> = {
  analyse: '分析する',
  offline: 'チャートの分析には接続が必要です。',
  quota: {
    remaining_other: '本日の無料分析は残り{{count}}回',
    unlimited: '無制限',
    seePlans: 'プランを見る',
    inProgress: '残りの無料分析を実行中です。完了までお待ちください。',
    notCounted: '完了した分析だけが無料回数に数えられます。',
  },
  picker: {
    pick: 'スクリーンショットを選択',
    change: '画像を変更',
    hint: '価格軸が写ったチャートを選んでください。',
    unreadable: 'この画像は使用できません。別の画像を選ぶか、空き容量を増やしてください。',
    deniedTitle: '写真へのアクセスがオフです',
    deniedHint:
      '画像を選ぶにはアクセスを許可してください。PennyLoupeは選択した画像だけを読み込みます。',
    openSettings: '設定を開く',
  },
  ticker: {
    label: 'ティッカー（任意）',
    placeholder: '例：SNDL',
    hint: '入力すると、価格水準を市場データと照合します。',
  },
  features: {
    title: '分析でわかること',
    sections: {
      title: 'トレンド、パターン、8項目の解説',
      hint: '出来高や値動き、勢いをわかりやすく説明します。',
    },
    levels: {
      title: '検証済みの支持線と抵抗線',
      hint: 'チャートの範囲外の価格は除外します。',
    },
  },
  consent: {
    title: 'この画像を分析のために送信しますか？',
    message:
      '画像とティッカーはPennyLoupeのサーバーとAIモデルの提供元に送信されます。PennyLoupeは保存しませんが、提供元は独自の方針で保持する場合があります。口座情報は事前に切り取ってください。',
    confirm: '送信',
  },
  progress: {
    title: 'チャートを分析中…',
    hint: '1分ほどかかることがあります。前の画面に戻っても、結果は履歴に残ります。',
  },
  failures: {
    notAChart: {
      title: '価格チャートではないようです',
      hint: 'ローソク足や価格の線が写った画像を選んでください。',
    },
    timeout: {
      title: '分析がタイムアウトしました',
      hint: 'AIモデルが時間内に応答しませんでした。再試行してください。',
    },
    refused: {
      title: 'この画像は分析を拒否されました',
      hint: 'チャート部分だけを切り抜いて、選び直してください。',
    },
    invalidImage: {
      title: '画像を読み込めませんでした',
      hint: 'スクリーンショットを撮り直して選んでください。',
    },
    capacity: {
      title: '本日の処理上限に達しました',
      hint: 'サービス全体の1日の上限に達しました。UTCの0時にリセットされます。',
    },
    busy: {
      title: '分析が混み合っています',
      hint: '少し待ってから再試行してください。',
    },
    network: {
      title: '通信が切断されました',
      hint: '通信状況を確認して再試行してください。',
    },
    cancelled: {
      title: '分析をキャンセルしました',
      hint: '再試行するか、削除できます。',
    },
    interrupted: {
      title: '分析が中断されました',
      hint: '結果が届く前にアプリが終了しました。',
    },
    server: {
      title: '分析に失敗しました',
      hint: 'サーバー側で問題が発生しました。少し待ってからお試しください。',
    },
  },
  trends: {
    uptrend: '上昇トレンド',
    downtrend: '下降トレンド',
    sideways: '横ばい',
  },
  result: {
    title: 'チャート分析',
    tickerTitle: '{{ticker}}の分析',
    time: '{{day}} {{time}}',
    trend: 'トレンド',
    confidence: '確信度',
    confidenceHint: '確信度はチャートの読み取りやすさを表します。値動きの確率ではありません。',
    noPatterns: '明確なパターンなし',
    sampleTitle: 'サンプルの分析',
    sampleHint: 'AIモデルはこの画像を読み取っていません。',
    disclaimer: 'AIによるチャートの説明で、誤りを含むことがあります。投資助言ではありません。',
  },
  levels: {
    support: '支持線',
    resistance: '抵抗線',
    confirmed: '市場データと一致',
    unconfirmed: '画像から読み取り',
    confirmedHint: 'チェック付きは過去1年の主な高値・安値に近い水準です。',
    none: '明確な支持線・抵抗線はありません。',
    dropped_other: '価格軸の範囲外の水準を{{count}}件除外しました。',
    unavailable: '価格水準を表示できません',
    axisUnreadable: '価格軸を読み取れず、数値が推測になってしまうためです。',
    lastPriceUnreadable: '直近の価格を読み取れず、支持線と抵抗線を区別できません。',
  },
  market: {
    title: '市場データより',
    dailyCandle: '日足・{{date}}',
    openStock: '{{ticker}}を開く',
    unconfirmed: '市場データでは未確認です',
    unknownTicker: 'ティッカー{{ticker}}の銘柄が見つかりません。',
    lastPriceUnreadable: '{{ticker}}と比較できる直近の価格が画像にありません。',
    priceMismatch:
      '画像の直近価格{{imagePrice}}は{{ticker}}の{{quotePrice}}と一致しません。古いチャートか別の銘柄の可能性があります。',
  },
  candlestickPatterns: {
    bearishEngulfing: '陰の包み足',
    bearishMarubozu: '陰の丸坊主',
    bullishEngulfing: '陽の包み足',
    bullishMarubozu: '陽の丸坊主',
    darkCloudCover: 'かぶせ線',
    doji: '十字線',
    eveningStar: '宵の明星',
    hammer: 'カラカサ',
    hangingMan: '首吊り線',
    invertedHammer: 'トンカチ',
    morningStar: '明けの明星',
    piercingLine: '切り込み線',
    shootingStar: '流れ星',
    threeBlackCrows: '三羽烏',
    threeWhiteSoldiers: '赤三兵',
  },
  image: {
    title: 'チャート画像',
    enlarge: 'チャート画像を拡大',
    zoomIn: '拡大',
    zoomOut: '縮小',
  },
  history: {
    title: '履歴',
    recent: '最近の分析',
    today: '今日',
    confidence: '確信度 {{confidence}}%',
    emptyTitle: '分析はまだありません',
    emptyHint: '分析結果はこの端末だけに保存されます。',
    emptyAction: 'チャートを分析',
  },
  deletion: {
    title: 'この分析を削除しますか？',
    message: '結果と画像のコピーをこの端末から削除します。',
    named: '{{title}}（{{time}}）を削除',
  },
};
