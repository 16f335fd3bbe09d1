import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

/** useForm for a FormPage. `closePage` leaves without asking about edits. */
export const useFormPage = defaultValues => {
  const navigation = useNavigation();
  const form = useForm({ defaultValues });
  const [exitAction, setExitAction] = useState(null);

  // Runs after the render in which `isClosed` switches DiscardGuard off.
  useEffect(() => {
    if (exitAction !== null) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return {
    ...form,
    isClosed: exitAction !== null,
    closePage: (action = CommonActions.goBack()) =>
      setExitAction(current => current ?? action),
  };
};
