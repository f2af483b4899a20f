import Text from './Text';

/** Text that a screen reader lists as a heading. The default is a small group label. */
export default function Heading({
  variant = 'overline',
  color = variant === 'overline' ? 'textSecondary' : 'text',
  level = 2,
  ...props
}) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={variant}
      color={color}
      {...props}
    />
  );
}
