import FactRow from '../content/FactRow';
import Words from '../content/Words';

/** A section of the tank sheet in ordinary type. */
export default function SheetSection({ heading, rows }) {
  return (
    <>
      <Words variant="label" role="heading">
        {heading}
      </Words>
      {rows.map((row, index) => (
        <FactRow key={index} {...row} />
      ))}
    </>
  );
}
