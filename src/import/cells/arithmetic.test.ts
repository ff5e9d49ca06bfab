import { hasUnappliedArithmetic } from './arithmetic';

const UNSCALED = { scale: 1, offset: 0, isInteger: true };
const TENTHS = { ...UNSCALED, scale: 0.1 };

it.each([
  'Wert durch 10',
  'Odejmij 40',
  'Arvo jaetaan 100:lla',
  '放大10倍',
  'raw - 128',
  'Offset 55',
  'v desetinách stupně',
  '放大十倍',
  'in hundredth of a bar',
  'Rx*CT',
  'Podzielić przez dziesięć',
  'Değeri ona bölün',
  '십으로 나눈다',
  'Restar 55 al valor',
  'Valeur/10 - 40',
  'Wert/256',
  'Multiply by the CT ratio',
  '235 betyder 23,5',
  '4095 = 10 V',
  '0~1000 (0~100 %)',
  '0.0~50.0 Hz',
])('finds arithmetic in %s', (remark) => {
  expect(hasUnappliedArithmetic(remark, 'Flow', UNSCALED)).toBe(true);
});

it.each([
  '0~100 %',
  '-40 to 80 °C',
  'Updated every 10 s',
  '0=Off; 10=Slow; 20=Fast',
  '0x8000 (hex) / 32768 (dec) means no sensor',
  'Since version 1.10, see menu 4.9.2',
  'Sensor BT10',
  'Room 12',
  '[20]',
  'W/m^2',
  'Voltage of cell 10',
  'Default 100',
  '默认400',
  'IEEE 754 float',
  '2 x 16-bit registers',
  'M1M 15/20/30',
  'Highest 15-minute average',
  'Up to the 31st harmonic',
  'RS-485 port',
  'See manual p. 42',
])('finds no arithmetic in %s', (remark) => {
  expect(hasUnappliedArithmetic(remark, 'Cell 10', UNSCALED)).toBe(false);
});

it.each(['Divide by 10', '490 = 49.0 °C', '100~300 (10,0~30,0 °C)'])(
  'accepts %s beside a scale of 0.1',
  (remark) => {
    expect(hasUnappliedArithmetic(remark, 'Flow', TENTHS)).toBe(false);
  },
);

it.each([
  '400 abziehen, dann durch 10',
  '(x-400)/10',
  '1234 = 12.34 V',
  'Multiply by the CT ratio',
])('detects arithmetic beyond a scale of 0.1 in %s', (remark) => {
  expect(hasUnappliedArithmetic(remark, 'Flow', TENTHS)).toBe(true);
});
