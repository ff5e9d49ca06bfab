import { renderApp } from '../helpers/screens/app';

it('allows the screen to rotate', async () => {
  const { display } = await renderApp();

  expect(display.isRotationAllowed).toBe(true);
});
