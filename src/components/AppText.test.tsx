import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText.tsx';

test.each([
  [false, '15\u00a0m'],
  [true, '15 m'],
])('with selectable %s, a number and its unit render as %j', async (isSelectable, expectedText) => {
  await render(<AppText selectable={isSelectable}>15 m</AppText>);
  expect(screen.toJSON()).toMatchObject({ children: [expectedText] });
});
