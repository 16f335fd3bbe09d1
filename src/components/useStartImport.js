import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { pickImportFile } from '../store/data/importThunks';

/** Returns a function that opens the file picker, then the Import screen. */
export const useStartImport = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async () => {
    if (await dispatch(pickImportFile())) {
      navigation.navigate(ROUTES.IMPORT);
    }
  };
};
