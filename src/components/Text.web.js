import elementStyle from './elementStyle';

const clampedTo = (lines) => ({
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: lines,
  maxWidth: '100%',
  overflow: 'hidden',
});

/** A bare element, as View.web.js is. It leaves out the props that only phones know. */
export default function Text({ id, role, numberOfLines, testID, style, children, ...props }) {
  const isHeading = role === 'heading';
  const Tag = isHeading ? `h${props['aria-level']}` : 'span';
  return (
    <Tag
      id={id}
      role={isHeading ? undefined : role}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      data-testid={testID}
      {...elementStyle('text', numberOfLines ? [style, clampedTo(numberOfLines)] : style)}
    >
      {children}
    </Tag>
  );
}
