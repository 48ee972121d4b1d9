const style = { boxSizing: 'border-box', height: 48, padding: 12, font: '16px system-ui' };

export default function BrowserWhenPicker({ label, mode, value, latest, onPick }) {
  return (
    <input
      autoFocus
      type={mode}
      aria-label={label}
      defaultValue={value}
      max={latest}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={style}
    />
  );
}
