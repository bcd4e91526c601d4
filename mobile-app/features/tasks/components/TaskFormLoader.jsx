import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryStatus, Screen, TopBar } from '../../../components/index.js';
import { useRefusedWrite } from '../../../context/AccountContext.jsx';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { useTask } from '../hooks/useTasks.js';

/**
 * Renders `Form` for task `params.id`, for outbox entry `params.refusedId`, or for a new task,
 * which starts as a copy of task `params.templateId` if that is given.
 */
export function TaskFormLoader({ Form, params }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const refused = useRefusedWrite(params?.refusedId);

  function goHome() {
    // Going back first removes the form from the navigation history.
    goBack();
    navigation.navigate('Home');
  }

  if (params?.id)
    return (
      <TaskLoader id={params.id} renderForm={(task) => <Form task={task} onDone={goBack} />} />
    );
  if (params?.templateId)
    return (
      <TaskLoader
        id={params.templateId}
        renderForm={(task) => <Form template={task} onDone={goHome} />}
      />
    );
  return <Form refused={refused} onDone={goHome} />;
}

function TaskLoader({ id, renderForm }) {
  const { t } = useTranslation();
  const { task, query } = useTask(id);
  if (task) return renderForm(task);
  return (
    <Screen header={<TopBar goesBack title={t('tasks.edit')} />}>
      <QueryStatus query={query} />
    </Screen>
  );
}
