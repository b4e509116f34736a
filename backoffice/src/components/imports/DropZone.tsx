import { Upload } from 'lucide-react';
import { type DragEvent, type ReactNode, useState } from 'react';
import { MessageView } from '../ui/MessageView';
import { useToast } from '../ui/Toast';

export function DropZone({ onFile }: { onFile: (file: File) => void }): ReactNode {
  const [isDragging, setIsDragging] = useState(false);
  const showToast = useToast();

  function selectFile(files: FileList | null): void {
    const [file, ...otherFiles] = files ?? [];
    if (otherFiles.length > 0) showToast({ tone: 'caution', title: 'Drop one file at a time.' });
    else if (file) onFile(file);
  }

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(false);
    selectFile(event.dataTransfer.files);
  }

  return (
    <div
      className="drop-zone"
      data-dragging={isDragging}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
    >
      <MessageView
        icon={Upload}
        title="Drop a CSV file here"
        message="You see a preview before anything is published."
      >
        <label className="button button-primary">
          Choose a file
          <input
            type="file"
            accept=".csv,.tsv,.txt"
            className="visually-hidden"
            onChange={(event) => selectFile(event.target.files)}
          />
        </label>
      </MessageView>
    </div>
  );
}
