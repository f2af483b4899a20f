import {Text as NativeText} from 'react-native';

import {usePresentation} from '../presentation';

/** The spans of a search snippet with its match highlighted. Goes inside a text component. */
export default function MatchText({snippet: {before, match, after}}) {
  const {colors} = usePresentation();
  return (
    <>
      {before}
      <NativeText
        testID="search.match"
        style={{backgroundColor: colors.accentContainer, color: colors.accent}}>
        {match}
      </NativeText>
      {after}
    </>
  );
}
