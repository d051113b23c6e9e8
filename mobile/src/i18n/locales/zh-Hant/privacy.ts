import type { Translation } from '../../Translation';
import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {
  title: '隱私權',
  introduction:
    'PennyLoupe 沒有帳號、廣告、使用分析或當機回報，也不會傳送姓名或裝置識別碼。以下說明你的資料實際如何處理。',
  topics: {
    device: {
      title: '只儲存在這支手機',
      body: '你的設定、自選股、策略、警示、畫線、付費方案，以及分析紀錄與圖片。警示在手機上檢查。在 iPhone 上，你自己的 iCloud 或電腦備份可能包含這些資料；在 Android 上，雲端備份已關閉。',
    },
    requests: {
      title: '傳送到我們伺服器的內容',
      body: '為了取得行情，App 會傳送你查看、加入自選或設定警示的股票代號，以及篩選條件與搜尋文字。警示檢查也會在背景傳送股票代號。清單與策略的名稱及警示價格絕不會傳送。',
    },
    server: {
      title: '伺服器保留的內容',
      body: '每檔股票最近一次被查詢報價的時間，不含查詢者的任何資訊。行情供應商只看得到伺服器查詢了哪些股票。紀錄檔只記載每個請求的類型、時間、耗時與結果，不含你的股票代號、搜尋文字或篩選條件。',
    },
    address: {
      title: '你的 IP 位址',
      body: '和任何伺服器一樣，我們的伺服器看得到它。為了限制過量請求，它會在記憶體中保留一分鐘（進行分析後為一小時）。我們的伺服器程式不會記錄、儲存或轉交它。',
    },
    images: {
      title: '你分析的線圖',
      body: '開始分析時，這張圖片、股票代號與你的語言會傳送到我們的伺服器。伺服器移除圖片的中繼資料後，將三者轉交給 AI 服務供應商，本身不儲存圖片與結果。供應商保留多久取決於其條款，因此請先裁掉餘額與帳號。',
    },
    websites: {
      title: '新聞與 Reddit 網頁',
      body: '文章會在發布者的網站開啟，該網站看得到你的 IP 位址，並適用其本身的隱私權政策。在 Android 上，網站可能會在這支手機保留自己的資料，直到你在系統設定中清除 App 的儲存空間。',
    },
    purchases: {
      title: '購買',
      body: 'PennyLoupe 不會接觸你的付款資訊，伺服器也不知道你是否已購買方案。',
    },
    deletion: {
      title: '刪除你的資料',
      body: '「更多」中的「清除所有資料」會刪除 PennyLoupe 儲存在這支手機上的全部內容。',
    },
  },
};
