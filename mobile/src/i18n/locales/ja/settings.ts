import type { Translation } from '../../Translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  sections: {
    trading: '取引',
    display: '表示',
    about: 'ヘルプと情報',
  },
  labels: {
    language: '言語',
    theme: 'テーマ',
    risingColor: '値上がりの色',
    style: '取引スタイル',
    experience: '投資経験',
  },
  themes: {
    system: '自動',
    light: 'ライト',
    dark: 'ダーク',
  },
  risingColors: {
    green: {
      label: '緑',
      description: '値下がりは赤。欧米で一般的な表示です。',
    },
    red: {
      label: '赤',
      description: '値下がりは緑。日本や中国で一般的な表示です。',
    },
  },
  styles: {
    day: {
      label: 'デイトレード',
      description: '1日のうちに売買。${{price}}以下の銘柄で、出来高と窓開けの条件を優先します。',
    },
    swing: {
      label: 'スイングトレード',
      description:
        '数日から数週間保有。${{price}}以下の銘柄で、モメンタムとブレイクアウトの条件を優先します。',
    },
    long: {
      label: '長期投資',
      description: '数か月から数年保有。${{price}}以下の銘柄で、流動性の高い小型株を優先します。',
    },
  },
  experiences: {
    new: {
      label: '初心者',
      description: 'ランキングや指標に説明を表示します。',
    },
    some: {
      label: '経験あり',
      description: '説明はタップすると表示されます。',
    },
    experienced: {
      label: '上級者',
      description: '数字を優先し、説明は必要なときだけ。',
    },
  },
  priceCap: '株価上限',
  priceCapHint: 'ランキングと標準の条件では、この株価以下の銘柄を表示します。',
  riskNotice: {
    title: 'リスクの説明',
    introduction:
      'PennyLoupeは学習用のアプリです。ランキング、シグナル、AI分析は投資助言ではありません。投資の判断はご自身の責任で行ってください。',
    loss: {
      title: '投資額をすべて失うことがあります',
      body: '低位株は1日で半値になることがあります。増資、株式併合、上場廃止も少なくありません。',
    },
    liquidity: {
      title: '売りたいときに売れないことがあります',
      body: '低位株やOTC銘柄は買い手が少なく、予告なく売買停止になることもあります。',
    },
    manipulation: {
      title: '話題は作られていることがあります',
      body: 'ネットで小型株を煽り、信じて買った人に売り抜ける手口があります。',
    },
    data: {
      title: 'データには遅れや誤りがあります',
      body: '株価は遅れて表示され、AIも間違えます。過去の実績は将来を保証しません。取引の前に証券会社でご確認ください。',
    },
  },
  clearData: {
    label: 'すべてのデータを消去',
    title: 'すべてのデータを消去しますか？',
    message:
      'ウォッチリスト、保存した条件、アラート、描画、分析、設定をこの端末から削除します。元には戻せません。購入済みのプランは後から復元できます。',
    failure: '一部のデータを消去できませんでした。もう一度お試しください。',
  },
  disclaimer: '学習用のアプリです。投資助言ではありません。',
};
