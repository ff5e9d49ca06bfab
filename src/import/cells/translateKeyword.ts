/** The Chinese and Russian terms of headers, types, tables and access cells, by English keyword. */
const TERMS_BY_KEYWORD = {
  register: ['寄存器', 'регистр', 'регистра'],
  address: ['地址', '起始地址', 'адрес'],
  slave: ['从站', '从机', '设备', 'устройства'],
  hex: ['十六进制'],
  dec: ['十进制'],
  name: ['名称', '参数名称', '变量名', '信号名称', 'имя', 'название', 'наименование'],
  parameter: ['参数', 'параметр'],
  description: ['描述', '说明', 'описание'],
  note: ['备注', 'примечание'],
  range: ['范围', '取值范围', '设定范围', 'диапазон'],
  min: ['最小值', '下限', '下限值', 'мин', 'минимум'],
  max: ['最大值', '上限', '上限值', 'макс', 'максимум'],
  default: ['默认值', '出厂值', 'умолчанию'],
  data: ['数据'],
  type: ['类型', '格式', 'тип', 'формат'],
  length: ['长度', '个数', '数量', 'длина'],
  bytes: ['字节', '字节数'],
  factor: ['系数', '倍率', '增益', '比例', 'коэффициент'],
  multiplier: ['множитель'],
  divisor: ['делитель'],
  resolution: ['分辨率'],
  precision: ['精度'],
  decimals: ['小数位', '小数位数'],
  offset: ['偏移', '偏移量', 'смещение'],
  unit: ['单位', 'ед', 'единица', 'единицы'],
  functioncode: ['功能码'],
  holding: ['保持'],
  input: ['输入'],
  discrete: ['离散'],
  coil: ['线圈'],
  access: ['属性', '权限', 'доступ'],
  read: ['读', '只读', 'чтение'],
  write: ['写', '只写', 'запись'],
  unsigned: ['无符号'],
  signed: ['有符号'],
  int: ['整数', '整型'],
  float: ['浮点', '浮点数', '浮点型'],
  bit: ['位', 'бит'],
};

const KEYWORDS_BY_TERM = new Map(
  Object.entries(TERMS_BY_KEYWORD).flatMap(([keyword, terms]) =>
    terms.map((term) => [term, keyword]),
  ),
);

const TERM_PATTERN = new RegExp(
  [...KEYWORDS_BY_TERM.keys()].sort((first, second) => second.length - first.length).join('|'),
  'g',
);
/** A run of Cyrillic letters or Han characters. */
const WORD_PATTERN = /[\u0400-\u04FF\u4E00-\u9FFF]+/g;

/** Translates only the words of lower-case text that consist wholly of known terms, so that "input voltage" does not become "input". */
export function translateKeyword(text: string): string {
  return text.replace(WORD_PATTERN, (word) => {
    const keyword = word.replace(TERM_PATTERN, (term) => KEYWORDS_BY_TERM.get(term) ?? term);
    return /^[a-z]+$/.test(keyword) ? keyword : word;
  });
}
