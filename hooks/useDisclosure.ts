import {useCallback, useState} from 'react';

/** The open state of a sheet or menu. */
export function useDisclosure(): [isOpen: boolean, handleOpen: () => void, handleClose: () => void] {
  const [isOpen, setIsOpen] = useState(false);
  const handleOpen = useCallback(() => setIsOpen(true), []);
  const handleClose = useCallback(() => setIsOpen(false), []);
  return [isOpen, handleOpen, handleClose];
}
