// Icons are imported by file, because the package index doubles the bundle size.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
