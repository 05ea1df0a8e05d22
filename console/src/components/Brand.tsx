import markUrl from '../mark.svg';

export function Brand() {
  return (
    <div className="brand">
      <img src={markUrl} alt="" width={26} height={26} />
      <strong>Daylit</strong>
      <span className="caption">Moderation</span>
    </div>
  );
}
