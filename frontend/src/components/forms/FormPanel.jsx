import { useConfirmDiscard } from '../../hooks/useConfirm';
import SlideUpPanel from '../layout/SlideUpPanel';
import Form from './Form';
import SubmitButton from './SubmitButton';

/**
 * A form in a SlideUpPanel. It closes once saved, and asks before closing with changes. It stays
 * open and unsaved if `confirmSubmit(values)` resolves to false.
 */
export default function FormPanel({
  title,
  submit,
  confirmSubmit,
  onSubmit,
  onClose,
  children,
  ...formProps
}) {
  const confirmDiscard = useConfirmDiscard();

  async function saveAndClose(values) {
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    await onSubmit(values);
    onClose();
  }

  async function leave(dirty) {
    if (!dirty || (await confirmDiscard())) onClose();
  }

  return (
    <Form onSubmit={saveAndClose} {...formProps}>
      {(formik) => (
        <SlideUpPanel
          title={title}
          onClose={() => leave(formik.dirty)}
          footer={<SubmitButton {...submit} />}
        >
          {typeof children === 'function' ? children(formik) : children}
        </SlideUpPanel>
      )}
    </Form>
  );
}
