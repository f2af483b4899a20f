import StyledText from './StyledText';

/** Text that a screen reader lists as a heading. The default is a small group label. */
export default function HeadingText({
  variant = 'overline',
  color = variant === 'overline' ? 'textSecondary' : 'text',
  level = 2,
  ...props
}) {
  return (
    <StyledText
      role="heading"
      aria-level={level}
      variant={variant}
      color={color}
      {...props}
    />
  );
}
