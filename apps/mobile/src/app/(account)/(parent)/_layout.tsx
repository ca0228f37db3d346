export {
  PARENT_LAYOUT_SETTINGS as unstable_settings,
  ParentLayout as default,
} from '../../../features/navigation/parent-layout';
