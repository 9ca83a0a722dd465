import PickerField from './PickerField';

/** Its value is 'HH:MM', or '' for none. */
export default function TimeField(props) {
  return <PickerField mode="time" {...props} />;
}
