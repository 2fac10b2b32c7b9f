import { useLayout } from '../../hooks/useLayout';

/** `roomy`: a desk wide enough for a table's every column. `tight`: a phone on which fixed bars would crowd out the page. */
export function useSpace() {
  const { width, scale } = useLayout();
  return { roomy: width / scale >= 1240, tight: width / scale < 350 };
}
