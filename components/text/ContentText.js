import {getFieldLanguage} from '../../data/content/fillFromEnglish';
import {usePresentation} from '../presentation';
import StyledText from './StyledText';

/**
 * Text from `field` of a content `record`: the field's value, or `children` taken
 * from it. An untranslated field is set as English and followed by a small tag.
 */
export default function ContentText({
  record,
  field,
  children = record[field],
  ...props
}) {
  const {getText} = usePresentation();
  return (
    <StyledText lang={getFieldLanguage(record, field)} {...props}>
      {children}
      {record.fallbackFields.includes(field) && (
        <StyledText
          variant="tag"
          color="accent"
          style={{lineHeight: undefined}}>
          {` (${getText('common.shownInEnglish')})`}
        </StyledText>
      )}
    </StyledText>
  );
}
