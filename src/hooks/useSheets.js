import {useState} from 'react';

/** Which one of a screen's sheets is open. A sheet keeps its `subject` while it slides away. */
export function useSheets() {
  const [openName, setOpenName] = useState(null);
  const [subjects, setSubjects] = useState({});
  return {
    open(name, subject) {
      setSubjects(last => ({...last, [name]: subject}));
      setOpenName(name);
    },
    propsOf: name => ({
      visible: openName === name,
      subject: subjects[name],
      onClose: () => setOpenName(last => (last === name ? null : last)),
    }),
  };
}
