import {Text as NativeText} from 'react-native';

import {getMaxFontScale, getTextStyle} from '../../styles/typography';
import {usePresentation} from '../presentation';

/**
 * Text in a `variant` of styles/typography.js and a `color` token. `lang` is the
 * language of the text, when it differs from the interface language.
 */
export default function StyledText({
  variant = 'body',
  color = 'text',
  lang: textLang,
  style,
  ...props
}) {
  const {colors, lang: interfaceLang, textScale} = usePresentation();
  const lang = textLang ?? interfaceLang;
  return (
    <NativeText
      lang={lang}
      accessibilityLanguage={lang}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      lineBreakStrategyIOS="hangul-word"
      android_hyphenationFrequency={lang === 'de' ? 'normal' : 'none'}
      style={[
        getTextStyle(variant, lang, textScale),
        {color: colors[color]},
        style,
      ]}
      {...props}
    />
  );
}
