import { useEffect } from 'react';
import { screenReaderService } from '../services/device/screenReader.service';

export const useAnnouncement = (message: string | undefined) =>
    useEffect(() => {
        if (message) screenReaderService.announce(message);
    }, [message]);
