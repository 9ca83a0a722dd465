import PickerField from './PickerField';

/** Its value is 'YYYY-MM-DD', or '' for none. */
export default function DateField(props) {
  return <PickerField mode="date" {...props} />;
}
