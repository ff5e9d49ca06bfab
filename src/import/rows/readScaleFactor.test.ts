import { importText } from '../../../test/helpers/services/import';

const CHOICES = { addressing: 'one-based', fc: 3 };

it.each(['W_SF', '10^W_SF', '40085'])('follows the scale factor reference %s', (reference) => {
  const text = `Address,Name,Type,SF\n40084,W,int16,${reference}\n40085,W_SF,sunssf,`;
  expect(importText(text, CHOICES).registers[0]).toMatchObject({
    scale: 1,
    scaleFactorAddress: 40084,
  });
});

it('asks whether references under an unknown header are the scale', () => {
  const text =
    'Address,Name,Type,Kerroin\n1,Teho,int16,Tehon kerroin\n2,Tehon kerroin,int16,\n3,Tila,int16,';
  const [scaleAnswer] = importText(text, CHOICES).converter.fileQuestions[0].answers;
  expect(importText(text, scaleAnswer.applyTo(CHOICES)).registers[0].scaleFactorAddress).toBe(1);
});

it('warns about a reference to a missing row', () => {
  const text = 'Address,Name,Type,SF\n40084,W,int16,W_SF';
  expect(importText(text, CHOICES).warningRows).toMatchObject([{ warning: { cause: 'scale' } }]);
});

it('proposes an exponent that follows its values without a reference', () => {
  const text = 'Address,Name,Type,Unit\n1,I_A,u16,A\n2,I_B,u16,A\n3,I_SF,int16,';
  expect(importText(text, CHOICES).warningRows).toMatchObject([
    { register: { scaleFactorAddress: 2 } },
    { register: { scaleFactorAddress: 2 } },
  ]);
});

it('takes a repeated exponent from the same SunSpec model', () => {
  const formatModel = (address) =>
    `${address},L,u16,\n${address + 1},V_SF,sunssf,\n${address + 2},V,u16,V_SF`;
  const text = `Address,Name,Type,SF\n${formatModel(11)}\n${formatModel(21)}`;
  const values = importText(text, CHOICES).registers.filter(({ label }) => label === 'V');
  expect(values).toMatchObject([{ scaleFactorAddress: 11 }, { scaleFactorAddress: 21 }]);
});
