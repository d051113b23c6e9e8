import type { Translation } from '../../Translation';
import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {
  title: '隐私',
  introduction:
    'PennyLoupe 没有账号、广告、统计分析或崩溃上报，也不会发送姓名或设备标识符。以下是你的数据的实际去向。',
  topics: {
    device: {
      title: '只保存在本机',
      body: '你的设置、自选、方案、预警、画线、会员状态，以及分析记录和图片。预警在本机检查。在 iPhone 上，你自己的 iCloud 或电脑备份可能包含这些数据；在 Android 上，云备份已关闭。',
    },
    requests: {
      title: '发送到我们服务器的内容',
      body: '为获取行情，应用会发送你查看、加入自选或设置预警的股票代码，以及筛选条件和搜索内容。预警检查也会在后台发送股票代码。列表和方案的名称以及预警价格绝不会发送。',
    },
    server: {
      title: '服务器保留的内容',
      body: '每只股票最近一次被查询行情的时间，不含查询者的任何信息。行情供应商只能看到服务器查询了哪些股票。日志只记录每个请求的类型、时间、耗时和结果，不含你的股票代码、搜索内容或筛选条件。',
    },
    address: {
      title: '你的 IP 地址',
      body: '和任何服务器一样，我们的服务器能看到它。为限制过量请求，它会在内存中保留一分钟（进行分析后为一小时）。我们的服务器程序不会记录、保存或转交它。',
    },
    images: {
      title: '你分析的图表',
      body: '开始分析时，这张图片、股票代码和你的语言会发送到我们的服务器。服务器去除图片的元数据后，将三者转交给 AI 服务商，自身不保存图片和结果。服务商保留多久取决于其条款，因此请先裁掉余额和账号。',
    },
    websites: {
      title: '资讯和 Reddit 网页',
      body: '文章在发布方的网站上打开，该网站能看到你的 IP 地址，并适用其自己的隐私政策。在 Android 上，网站可能会在本机保留自己的数据，直到你在系统设置中清除本应用的存储空间。',
    },
    purchases: {
      title: '购买',
      body: 'PennyLoupe 不会接触你的支付信息，服务器也不知道你是否已购买。',
    },
    deletion: {
      title: '删除你的数据',
      body: '“更多”中的“清除所有数据”会删除 PennyLoupe 保存在本机的全部内容。',
    },
  },
};
