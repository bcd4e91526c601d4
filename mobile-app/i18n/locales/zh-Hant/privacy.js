export const privacyMessages = {
  privacy: {
    title: '只屬於你們兩人',
    intro: 'Kissmile 沒有廣告、沒有追蹤分析，也不會讓其他使用者看到你的資料。',
    facts: {
      account: {
        title: '你的個人資料',
        body: '另一半看得到你的暱稱、性別、生日、時區和親親幣，但看不到你的登入帳號。',
      },
      shared: {
        title: '你們共享的內容',
        body: '你們都看得到所有請求、照片、想買清單、卡片、行程和兌換券。漂流瓶在送達前不會顯示。',
      },
      location: {
        title: '你的位置',
        body: '只有在你開車接送時才會記錄，路線會跟著那趟接送保存。另一半也看得到請求上的地點，但看不到你的常用地點。地圖由 Google 或 Apple 提供，因此他們會知道你查看的區域。',
      },
      cycle: {
        title: '你的經期紀錄',
        body: '紀錄屬於你，只有在你分享時另一半才看得到。停止分享後，對方的手機會在下次連線時清除副本。',
      },
      notifications: {
        title: '通知',
        body: '經由 Apple 或 Google 傳送的通知不會提到人名、地點或物品。經期提醒只會顯示「你有一則提醒」。',
      },
      server: {
        title: '在伺服器上',
        body: '這些資料都存放在你們的 Kissmile 伺服器，沒有端對端加密，所以伺服器的管理者有可能讀取。',
      },
      phone: {
        title: '在這支手機上',
        body: '手機會保留一份副本，沒有訊號時也能使用。登出就會清除。',
      },
      deletion: {
        title: '當你離開時',
        body: '解除配對 30 天後會刪除共同紀錄。刪除帳號會立即移除屬於你的資料。已匯出的檔案仍由匯出的人保有。',
      },
    },
  },
  export: {
    title: '完整的副本',
    intro: '一個 JSON 檔案，可以自己保存，也可以帶去別處。',
    facts: {
      own: { title: '屬於你的資料', body: '個人資料、經期紀錄、常用地點、親親幣和勳章。' },
      shared: {
        title: '你們共享的內容',
        body: '每項請求及其路線或照片、想買清單、卡片、行程和兌換券，以及另一半與你分享的經期紀錄。',
      },
      safety: { title: '請妥善保管', body: '檔案沒有密碼。Kissmile 下次啟動時會刪除自己的副本。' },
    },
    formerCouple: '檔案也包含先前配對的紀錄。匯出期限：{{when}}',
    unsent_other: '還有 {{count, number}} 項變更尚未送出。檔案只包含已送出的內容。',
    start: '建立檔案',
    preparing: '正在整理資料…',
    progress: '已完成 {{size}}…',
    ready: '檔案已準備好（{{size}}）。',
    share: '儲存或分享',
    failed: '無法完成檔案。請檢查網路和可用空間後再試一次。',
    shareFailed: '這個檔案已無法分享，請重新建立。',
    first: '先匯出我的資料',
  },
  unpair: {
    title: '結束你們的配對',
    intro: '會立即對你們兩人生效。',
    facts: {
      cancelled: {
        title: '進行中的都會停止',
        body: '進行中的請求和漂流中的瓶子會取消。待兌現的兌換券會退回親親幣。',
      },
      shared: {
        title: '30 天內可以匯出',
        body: '共同紀錄會從 App 中消失。你們各自有 30 天可以匯出，之後就會刪除。',
      },
      own: {
        title: '屬於你的會保留',
        body: '親親幣、勳章、常用地點和經期紀錄會留在你的匯出檔中，再次配對時就會回來。{{name}} 將無法再看到經期紀錄。',
      },
    },
    action: '與 {{name}} 解除配對',
    confirmTitle: '現在解除配對？',
    confirmBody: '這無法復原。再次配對時會從空白紀錄開始。',
    confirm: '確定解除',
    keep: '保持配對',
  },
  deleteAccount: {
    title: '這無法復原',
    intro: '你的帳號會立即刪除，而且無法還原。',
    facts: {
      own: {
        title: '屬於你的會刪除',
        body: '個人資料、登入帳號、經期紀錄、常用地點、親親幣和勳章。',
      },
      created: {
        title: '你新增的也會刪除',
        body: '你的請求、照片、想買項目、卡片、行程、兌換券和開過的路線，包括先前配對中的內容。',
      },
      partner: {
        title: '配對會結束',
        body: '另一半會保留自己的經期紀錄和親親幣，並有 30 天可以匯出自己新增的內容。',
      },
    },
    word: '刪除',
    wordLabel: '輸入「{{word}}」以確認',
    wordMissing: '請先輸入「{{word}}」。',
    action: '刪除我的帳號',
    confirmTitle: '刪除你的帳號？',
    confirm: '永久刪除',
    keep: '保留帳號',
    deleted: '你的帳號已刪除。',
  },
};
