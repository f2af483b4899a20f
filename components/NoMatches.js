import LabeledButton from './buttons/LabeledButton';
import {EmptyStateContent} from './EmptyState';
import {usePresentation} from './presentation';

/** The state of a search without results: `children`, then a Clear button. */
export default function NoMatches({message, onClear, children}) {
  const {getText} = usePresentation();
  return (
    <EmptyStateContent icon="search-off" message={message}>
      {children}
      <LabeledButton
        label={getText('common.clear')}
        testID="search.clear"
        onPress={onClear}
      />
    </EmptyStateContent>
  );
}
