import type { Translation } from '../../Translation';
import type { analysis as english } from '../en/analysis';

export const analysis: Translation<typeof english> = {
  analyse: '开始分析',
  offline: '恢复联网后才能分析图表。',
  quota: {
    remaining_other: '今日剩余 {{count}} 次免费分析',
    unlimited: '不限次数',
    seePlans: '查看套餐',
    inProgress: '剩余的免费分析正在进行中，请等待完成。',
    notCounted: '只有完成的分析才会计入免费次数。',
  },
  picker: {
    pick: '选择截图',
    change: '更换截图',
    hint: '任何价格图表均可，请保留价格坐标轴。',
    unreadable: '无法使用这张图片。请另选一张，或清理存储空间。',
    deniedTitle: '未开启照片权限',
    deniedHint: '请允许访问以选择图表截图。PennyLoupe 只会读取你选择的图片。',
    openSettings: '打开设置',
  },
  ticker: {
    label: '股票代码（选填）',
    placeholder: '例如 SNDL',
    hint: '填写代码后，会用行情数据核对价位。',
  },
  features: {
    title: '分析内容',
    sections: {
      title: '趋势、形态与 8 项解读',
      hint: '用通俗的语言说明成交量、波动和动能等。',
    },
    levels: {
      title: '经过核对的支撑位与阻力位',
      hint: '图表范围以外的价位不会显示。',
    },
  },
  consent: {
    title: '发送这张图片进行分析？',
    message:
      '图片和股票代码将发送至 PennyLoupe 的服务器及其 AI 模型提供商。PennyLoupe 不会保存这些内容，提供商可能按其政策保留。请先裁掉账户信息。',
    confirm: '发送',
  },
  progress: {
    title: '正在解读图表…',
    hint: '可能需要一分钟。返回后，可在历史记录中查看结果。',
  },
  failures: {
    notAChart: {
      title: '这看起来不是价格图表',
      hint: '请选择包含K线或价格走势线的截图。',
    },
    timeout: {
      title: '分析超时',
      hint: 'AI 模型未能及时响应，请重试。',
    },
    refused: {
      title: 'AI 模型拒绝分析这张图片',
      hint: '请将截图裁剪至只剩图表后重新选择。',
    },
    invalidImage: {
      title: '无法读取图片',
      hint: '请重新截图后再选择。',
    },
    capacity: {
      title: '今日服务容量已用完',
      hint: '所有用户的每日分析总量已达上限，将于 UTC 零点重置。',
    },
    busy: {
      title: '当前分析请求过多',
      hint: '请稍候再试。',
    },
    network: {
      title: '网络连接中断',
      hint: '请检查网络后重试。',
    },
    cancelled: {
      title: '分析已取消',
      hint: '你可以重新分析或将其删除。',
    },
    interrupted: {
      title: '分析被中断',
      hint: '应用在收到结果前已关闭。',
    },
    server: {
      title: '分析失败',
      hint: '服务出现问题，请稍后重试。',
    },
  },
  trends: {
    uptrend: '上升趋势',
    downtrend: '下降趋势',
    sideways: '横盘整理',
  },
  result: {
    title: '图表分析',
    tickerTitle: '{{ticker}} 分析',
    time: '{{day}} {{time}}',
    trend: '趋势',
    confidence: '置信度',
    confidenceHint: '置信度表示图表的可辨识程度，而不是涨跌的概率。',
    noPatterns: '无明显形态',
    sampleTitle: '示例分析',
    sampleHint: '你的图片未经 AI 模型解读。',
    disclaimer: '此为 AI 对图表的描述，可能有误，不构成投资建议。',
  },
  levels: {
    support: '支撑位',
    resistance: '阻力位',
    confirmed: '与行情相符',
    unconfirmed: '读自图片',
    confirmedHint: '打勾的价位接近过去一年的波段高点或低点。',
    none: '图中没有明显的支撑位或阻力位。',
    dropped_other: '已排除 {{count}} 个超出价格坐标轴的价位。',
    unavailable: '无法给出价位',
    axisUnreadable: '无法读取价格坐标轴，任何数字都只会是猜测。',
    lastPriceUnreadable: '无法读取最新价，因此无法区分支撑位与阻力位。',
  },
  market: {
    title: '来自行情数据',
    dailyCandle: '日K线，{{date}}',
    openStock: '查看 {{ticker}}',
    unconfirmed: '未经行情数据确认',
    unknownTicker: '找不到代码为 {{ticker}} 的股票。',
    lastPriceUnreadable: '图片中没有可与 {{ticker}} 比对的最新价。',
    priceMismatch:
      '图片中的最新价 {{imagePrice}} 与 {{ticker}} 的报价 {{quotePrice}} 不符，可能是旧图表或其他股票。',
  },
  candlestickPatterns: {
    bearishEngulfing: '看跌吞没',
    bearishMarubozu: '光头光脚阴线',
    bullishEngulfing: '看涨吞没',
    bullishMarubozu: '光头光脚阳线',
    darkCloudCover: '乌云盖顶',
    doji: '十字星',
    eveningStar: '黄昏之星',
    hammer: '锤子线',
    hangingMan: '上吊线',
    invertedHammer: '倒锤子线',
    morningStar: '早晨之星',
    piercingLine: '刺透形态',
    shootingStar: '射击之星',
    threeBlackCrows: '三只乌鸦',
    threeWhiteSoldiers: '红三兵',
  },
  image: {
    title: '图表图片',
    enlarge: '放大图表图片',
    zoomIn: '放大',
    zoomOut: '缩小',
  },
  history: {
    title: '历史记录',
    recent: '最近分析',
    today: '今天',
    confidence: '置信度 {{confidence}}%',
    emptyTitle: '暂无分析记录',
    emptyHint: '每次分析都会保存在这里，且仅存于本机。',
    emptyAction: '分析图表',
  },
  deletion: {
    title: '删除这条分析？',
    message: '分析结果及其图片副本将从本机删除。',
    named: '删除 {{time}} 的{{title}}',
  },
};
