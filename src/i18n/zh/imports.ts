import type { imports as english } from '../en/imports';
import type { ChineseTranslation } from '../types';

export const imports: ChineseTranslation<typeof english> = {
  title: '导入书籍',
  rowSubtitle: '来自 Goodreads、StoryGraph 或表格',
  introduction: '导入你的书籍、阅读状态、读完日期、评分和书评。保存之前可以先预览。',
  formats: { goodreads: 'Goodreads', storygraph: 'StoryGraph', spreadsheet: '表格' },
  instructions: {
    caption: '准备文件',
    goodreads: '在网站上依次打开 My Books、Import and export，再点 Export Library。',
    storygraph: '打开 Manage Account，再点 Export StoryGraph Library。',
    spreadsheet: '需要一列“书名”，“作者”和“ISBN”可选。请另存为 CSV UTF-8。',
    footnote: '最多 20,000 行、20 MB。导入的书评仅家人可见。再次导入同一个文件不会产生重复。',
  },
  actions: {
    pick: '选择文件',
    repick: '选择其他文件',
    checking: '正在读取文件',
    import: '导入',
    showShelf: '前往书架',
  },
  offline: '当前离线，联网后才能导入。',
  checkFailed: { title: '未能检查这个文件', message: '尚未导入任何内容，可以直接重试。' },
  preview: { title: '可以导入了', message: '目前还没有保存。你已有的记录会保持不变。' },
  unchanged: { title: '没有新内容', message: '每一行都已在书架上，或已被跳过。' },
  result: { title: '导入完成', message: '这些书已在家庭书架上。' },
  summaryCaption_other: '{{format}} · {{count}} 行',
  counts: {
    added_book_count: '新书',
    matched_book_count: '已在书架上',
    skipped_count: '跳过的行',
    status_count: '阅读状态',
    review_count: '评分和书评',
  },
  undated_other: '{{count}} 本已读完的书没有日期，不计入任何月份的图表。',
  sections: { skipped: '已跳过', warnings: '未导入的信息' },
  rowNumber: '第 {{rowNumber}} 行',
  untitled: '没有书名',
  remainder_other: '另有 {{count}} 条。',
  reasons: {
    missing_title: '书名是空的，请补上后重新导入。',
    title_too_long: '书名超过 300 个字，请缩短后重新导入。',
    too_many_cells: '这一行的单元格比表头多，请给含逗号的文字加上英文引号。',
    not_a_book: '这一行像是合计或备注，不是书。',
    duplicate_row: '前面已有一行是同一本书。',
    invalid_isbn: 'ISBN 无效，因此不导入 ISBN。',
    rounded_isbn: 'ISBN 被表格软件四舍五入，因此不导入 ISBN。原始导出文件里仍是完整的。',
    invalid_date: '读完日期无法识别或晚于今天，因此不导入日期。',
    unknown_status: '没有对应的阅读状态，因此不导入状态和日期。',
    invalid_rating: '评分不是 0 到 5 的数字，因此不导入评分。',
    review_without_rating: '书评需要有星级，因此不导入这篇书评。',
    review_truncated: '书评只保留前 5,000 个字。',
    status_kept: '你已有不同的阅读状态，保持不变。',
    review_kept: '你已有不同的书评，保持不变。',
  },
  refusals: {
    too_large: { title: '文件太大', message: '上限是 20 MB。请拆成几个小文件，分别导入。' },
    too_many_rows: {
      title: '行数太多',
      message: '上限是 20,000 行。请拆成几个小文件，每个都保留表头。',
    },
    not_csv: {
      title: '这不是 CSV 文件',
      message: '如果是 Excel、WPS 或 Numbers 文件，请打开后另存为 CSV UTF-8。',
    },
    not_utf8: {
      title: '文件不是 UTF-8 编码',
      message: '直接导入可能出现乱码。请打开文件，另存为 CSV UTF-8。',
    },
    no_rows: { title: '文件里没有书', message: '文件是空的，或只有表头。请重新导出。' },
    no_title_column: {
      title: '找不到书名列',
      message: '请在顶部加一行表头，把书名所在的列命名为“书名”或“Title”。',
    },
    malformed_csv: {
      title: '引号不成对',
      message: '请修正第 {{rowNumber}} 行的引号，或重新导出文件。',
    },
    ambiguous_dates: {
      title: '日在前，还是月在前？',
      message: '第 {{rowNumber}} 行的日期 {{value}} 有两种读法。',
    },
  },
  dateOrders: {
    day_first: { title: '日在前', example: '03/04/2025 是 4 月 3 日' },
    month_first: { title: '月在前', example: '03/04/2025 是 3 月 4 日' },
  },
};
