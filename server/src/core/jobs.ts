/** A job names an owner and a record, and carries no content. */
export interface JobData {
  ownerId: string;
  id: string;
}

export interface JobQueue {
  /** Call it outside any transaction: the queue needs a connection of its own. */
  enqueue(worker: string, data: JobData, notBefore?: string): Promise<void>;
}
