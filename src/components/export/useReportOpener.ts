import { router, useNavigation } from 'expo-router';

/** Opens the report of an export that has just ended, unless it made no file or the user has moved on. */
export function useReportOpener(projectId: string): (exportId: string | null) => void {
  const navigation = useNavigation();
  return (exportId) => {
    if (exportId && navigation.isFocused()) router.navigate(`/project/${projectId}/report/${exportId}`);
  };
}
