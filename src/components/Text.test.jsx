import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { Text } from './Text';

test.each([
  { fontScale: 1.3, maxFontSizeMultiplier: 2, expectedLineCount: 1 },
  { fontScale: 2, maxFontSizeMultiplier: 2, expectedLineCount: 2 },
  { fontScale: 2, maxFontSizeMultiplier: 1.2, expectedLineCount: 1 },
])(
  'one line becomes $expectedLineCount at scale $fontScale with a limit of $maxFontSizeMultiplier',
  ({ fontScale, maxFontSizeMultiplier, expectedLineCount }) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(
      <Text numberOfLines={1} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        Kaveri Road
      </Text>,
    );

    expect(screen.getByText('Kaveri Road')).toHaveProp('numberOfLines', expectedLineCount);
  },
);
